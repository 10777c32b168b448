import { mondayOf, type Day, type Visit } from '@crm/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Page } from '@/components/layout';
import { Box, LongList, Notice } from '@/components/ui';
import { RepFilter } from '@/features/directory';
import { VisitRow } from '@/features/visits';
import { useIsManager, usePullToRefresh, useToday } from '@/store';
import { CarriedVisit } from '../components/CarriedVisit';
import { DayHeading } from '../components/DayHeading';
import { DayStrip } from '../components/DayStrip';
import { EmptyWeek } from '../components/EmptyWeek';
import { MovableVisit } from '../components/MovableVisit';
import { MoveToSheet } from '../components/MoveToSheet';
import { WeekPicker } from '../components/WeekPicker';
import { useDropZones, type WeekRow } from '../hooks/useDropZones';
import { useMoveVisit } from '../hooks/useMoveVisit';
import { useVisitDrag } from '../hooks/useVisitDrag';
import { useWeek } from '../hooks/useWeek';

export function WeekScreen(): ReactElement {
  const today = useToday();
  const isManager = useIsManager();
  const refresh = usePullToRefresh();
  // Null follows today, also past midnight.
  const [picked, setPicked] = useState<Day | null>(null);
  const [repId, setRepId] = useState<string | null>(null);
  const [asking, setAsking] = useState<Visit | null>(null);
  const chosenDay = picked ?? today;
  const monday = mondayOf(chosenDay);

  const { days, older } = useWeek(monday, repId);
  const rows = useMemo(
    () =>
      days.some(({ visits }) => visits.length > 0)
        ? days.flatMap<WeekRow>((day) => [day, ...day.visits])
        : [],
    [days],
  );
  const { strip, frame, list, dayAt } = useDropZones(days, rows);
  const move = useMoveVisit();
  const { carried, over, finger, handlers } = useVisitDrag(dayAt, move);

  const rowOfDay = (day: Day): number => rows.findIndex((row) => 'day' in row && row.day === day);
  const pickDay = (day: Day): void => {
    setPicked(day === today ? null : day);
    if (rowOfDay(day) >= 0) void list.current?.scrollToIndex({ index: rowOfDay(day) });
  };
  const addVisit = (): void => router.push(`/visits/new?day=${chosenDay}`);

  const renderRow = (row: WeekRow): ReactElement => {
    if ('day' in row) return <DayHeading {...row} today={today} aimedAt={row.day === over} />;
    if (row.status !== 'planned') return <VisitRow visit={row} showRep={isManager} />;
    return (
      <MovableVisit
        visit={row}
        showRep={isManager}
        carried={row.id === carried?.id}
        handlers={handlers}
        onAskDay={setAsking}
      />
    );
  };

  return (
    <Box className="relative flex-1">
      <Page tab title="Schedule" scroll={false} add={{ label: 'Add visit', onPress: addVisit }}>
        <Box className="gap-1 border-b border-line bg-surface px-1.5 py-2">
          <Box className="flex-row flex-wrap items-center gap-x-2 px-3.5">
            <WeekPicker monday={monday} today={today} onPick={pickDay} />
            {isManager && <RepFilter value={repId} onChange={setRepId} />}
          </Box>
          <DayStrip
            ref={strip}
            days={days}
            today={today}
            marked={carried ? over : chosenDay}
            onPick={pickDay}
          />
        </Box>
        {older.error ? (
          <Box className="px-gutter pt-3">
            <Notice
              message="Earlier weeks need a connection."
              action={{ label: 'Try again', onPress: older.reload }}
            />
          </Box>
        ) : null}
        <View ref={frame} collapsable={false} className="flex-1">
          <LongList
            // Another week or rep starts again at the chosen day.
            key={`${monday}/${repId}/${rows.length > 0}`}
            ref={list}
            items={rows}
            startAt={rowOfDay(chosenDay) > 0 ? rowOfDay(chosenDay) : undefined}
            keyOf={(row) => ('day' in row ? row.day : row.id)}
            kindOf={(row) => ('day' in row ? 'day' : row.status)}
            renderItem={renderRow}
            empty={<EmptyWeek older={older} onAdd={addVisit} />}
            {...refresh}
          />
        </View>
      </Page>
      {carried && <CarriedVisit visit={carried} over={over} finger={finger} />}
      {asking && (
        <MoveToSheet visit={asking} days={days} move={move} onClose={() => setAsking(null)} />
      )}
    </Box>
  );
}
