import { performanceOf, type Insights, type Member, type TargetedTally } from '@crm/domain';
import { tallyOf, type Share } from './tallies';

interface Standing {
  member: Member | null;
  tally: TargetedTally;
}

/** Every active rep has a row. A manager, and "Unassigned", have one once it would not be blank. */
function hasRow({ member, tally }: Standing): boolean {
  return member?.role === 'rep' || Object.values(tally).some(Boolean);
}

export function rankTeam(
  activeMembers: readonly Member[],
  shares: readonly Share[],
): Pick<Insights, 'totals' | 'reps'> {
  const byMember = new Map(activeMembers.map(({ id }): [string | null, Share[]] => [id, []]));
  const unassigned: Share[] = [];
  for (const share of shares) (byMember.get(share.memberId) ?? unassigned).push(share);

  const ranked = activeMembers
    .map((member) => ({
      member,
      tally: { ...tallyOf(byMember.get(member.id) ?? []), target: member.monthlyTarget },
    }))
    .sort(
      (a, b) =>
        b.tally.cents - a.tally.cents || a.member.displayName.localeCompare(b.member.displayName),
    );
  const standings: Standing[] = [
    ...ranked,
    { member: null, tally: { ...tallyOf(unassigned), target: null } },
  ];
  return {
    totals: performanceOf(standings.map(({ tally }) => tally)),
    reps: standings.filter(hasRow).map(({ member, tally }) => ({
      memberId: member?.id ?? null,
      name: member?.displayName ?? 'Unassigned',
      ...performanceOf([tally]),
    })),
  };
}
