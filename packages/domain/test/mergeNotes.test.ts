import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeNotes } from '../src';

describe('two edits of one note', () => {
  test.each([
    ['both start it', '', 'Needs pads.', 'Saw Dana.', 'Saw Dana.\nNeeds pads.'],
    [
      'both add a sentence',
      'Saw Dana.',
      'Saw Dana. Needs pads.',
      'Saw Dana. Call Friday.',
      'Saw Dana. Call Friday.\nNeeds pads.',
    ],
    [
      'both continue a sentence',
      'Wants a price',
      'Wants a price. Call Friday',
      'Wants a price on rotors',
      'Wants a price on rotors\nCall Friday',
    ],
    [
      'they change different sentences',
      'Order 5 pads. Busy. Call Monday.',
      'Order 6 pads. Busy. Call Monday.',
      'Order 5 pads. Busy. Call Friday.',
      'Order 6 pads. Busy. Call Friday.',
    ],
    [
      'both reword a sentence',
      'Needs the pads.',
      'Call the owner.',
      'Wants the rotors.',
      'Wants the rotors.\nCall the owner.',
    ],
    ['one empties it', 'Saw Dana.', 'Saw Dana. Needs pads.', '', 'Needs pads.'],
    [
      'one is finishing a word',
      'Needs rot',
      'Needs rot\nPaid.',
      'Needs rotors',
      'Needs rotors\nPaid.',
    ],
    ['the same words arrive twice', '', 'Needs pads', 'Needs pads today', 'Needs pads today'],
    ['the earlier words arrive last', '', 'Needs pads today', 'Needs pads', 'Needs pads today'],
    ['a restored backup lacks words', 'One. Two', 'One. Tw', 'One. Two three', 'One. Two three'],
    [
      'there are no spaces',
      '見積。',
      '見積。金曜日。',
      '見積。部品🚗。',
      '見積。部品🚗。\n金曜日。',
    ],
  ])('%s', (_, base, stored, incoming, merged) => {
    expect(mergeNotes(base, stored, incoming).trimStart()).toBe(merged);
  });

  test('an edit that meets no other is stored exactly as typed', () => {
    const text = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(text, text, (base, typed) => {
        expect(mergeNotes(base, base, typed)).toBe(typed);
        expect(mergeNotes(base, typed, typed)).toBe(typed);
      }),
    );
  });

  test('a note of a thousand lines merges without repeating itself', () => {
    const base = Array.from({ length: 1000 }, (_, line) => `part ${line}`).join('\n');
    const stored = base.replace('part 500\n', 'part 500 urgent\n');
    expect(mergeNotes(base, stored, `${base} and more`)).toBe(`${stored} and more`);
  });
});

type Act = 'append' | 'insert' | 'erase' | 'send' | 'adopt';

const steps = (acts: Act[]) =>
  fc.array(
    fc.record({
      device: fc.nat(1),
      act: fc.constantFrom(...acts),
      gap: fc.constantFrom(' ', ' ', '. ', ', ', '\n', '\n\n', ' the ', '! The '),
      place: fc.nat(),
      pauseMidWord: fc.boolean(),
    }),
    { maxLength: 40, size: 'max' },
  );
type Steps = ReturnType<typeof steps> extends fc.Arbitrary<infer Value> ? Value : never;

const numbered = (text: string) => text.split(/[\s.,!]+/).filter((word) => /^w\d+x$/.test(word));

/** Two editors on one note. Like the app's, each sends against what it last sent or showed. */
function play(start: string, script: Steps, { midWord = false } = {}) {
  let stored = start;
  const typed = new Set(numbered(start));
  let count = typed.size;
  const editors = [0, 1].map(() => ({ text: start, base: start, rest: '' }));
  const send = (editor: (typeof editors)[0]) => {
    if (editor.text !== editor.base) stored = mergeNotes(editor.base, stored, editor.text);
    editor.base = editor.text;
  };
  const finishWord = (editor: (typeof editors)[0]) => {
    editor.text += editor.rest;
    editor.rest = '';
  };
  for (const { device, act, gap, place, pauseMidWord } of script) {
    const editor = editors[device];
    if (act !== 'send') finishWord(editor);
    if (act === 'send' || act === 'adopt') send(editor);
    if (act === 'adopt') editor.text = editor.base = stored;
    if (act === 'send' || act === 'adopt') continue;
    const pieces = editor.text.split(/(?<=\S)(?=\s)/);
    const at = act === 'append' ? pieces.length - 1 : place % pieces.length;
    if (act === 'erase') {
      numbered(pieces.splice(at, 1)[0]).forEach((word) => typed.delete(word));
    } else {
      typed.add(`w${count}x`);
      editor.rest = act === 'append' && midWord && pauseMidWord ? 'x' : '';
      pieces[at] += `${editor.text ? gap : ''}w${count++}${editor.rest ? '' : 'x'}`;
    }
    editor.text = pieces.join('');
  }
  editors.forEach(finishWord);
  editors.forEach(send);
  return { typed: [...typed], kept: numbered(stored) };
}

describe('two devices that keep typing after each merge', () => {
  const start = fc.constantFrom('', 'w0x', 'w0x.', 'w0x w1x. w2x\n');
  const runs = { numRuns: 1500 };

  test('lose no word, whatever they insert, erase or leave half typed', () => {
    const script = steps(['append', 'append', 'insert', 'erase', 'send', 'send', 'adopt']);
    fc.assert(
      fc.property(start, script, (text, each) => {
        const { typed, kept } = play(text, each, { midWord: true });
        expect(kept).toEqual(expect.arrayContaining(typed));
      }),
      runs,
    );
  });

  test('repeat no word when each writes on at the end', () => {
    fc.assert(
      fc.property(start, steps(['append', 'append', 'send', 'send', 'adopt']), (text, each) => {
        const { typed, kept } = play(text, each);
        expect(kept.sort()).toEqual(typed.sort());
      }),
      runs,
    );
  });
});
