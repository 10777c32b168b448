import { expect, it } from 'vitest';
import { byIssueUrgency, byTaskUrgency, isOverdue, type Issue, type Task } from '../src';

const open = { status: 'open', priority: 'normal', doneAt: null } as const;

it('a task is overdue from the day after its due date, until it is done', () => {
  const task = { ...open, dueDate: '2027-03-10' };
  expect(isOverdue(task, '2027-03-10')).toBe(false);
  expect(isOverdue(task, '2027-03-11')).toBe(true);
  expect(isOverdue({ ...task, status: 'done' }, '2027-03-11')).toBe(false);
});

it('orders open tasks by due date and priority, then done ones from the latest', () => {
  const tasks = [
    { ...open, id: 'e', dueDate: '2027-03-09', priority: 'low' },
    { ...open, id: 'd', dueDate: '2027-03-10', priority: 'high' },
    { ...open, id: 'c', dueDate: '2027-03-10' },
    { ...open, id: 'b', dueDate: '2027-03-02', status: 'done', doneAt: '2027-03-08T09:00:00.000Z' },
    { ...open, id: 'a', dueDate: '2027-03-01', status: 'done', doneAt: '2027-03-07T09:00:00.000Z' },
  ] as Task[];
  expect([...tasks].reverse().sort(byTaskUrgency)).toEqual(tasks);
});

it('orders unresolved issues by priority, then finished ones from the newest', () => {
  const issues = [
    { status: 'in_progress', priority: 'high', createdAt: '2027-03-01T09:00:00.000Z' },
    { status: 'open', priority: 'normal', createdAt: '2027-03-03T09:00:00.000Z' },
    { status: 'open', priority: 'normal', createdAt: '2027-03-02T09:00:00.000Z' },
    { status: 'closed', priority: 'low', createdAt: '2027-03-05T09:00:00.000Z' },
    { status: 'resolved', priority: 'high', createdAt: '2027-03-04T09:00:00.000Z' },
  ] as Issue[];
  expect([...issues].reverse().sort(byIssueUrgency)).toEqual(issues);
});
