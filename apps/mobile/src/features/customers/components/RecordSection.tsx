import { Fragment, useState, type ReactElement } from 'react';
import { Button, NothingYet, Section, type Action, type IconName } from '@/components/ui';

type Props<Item> = {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  empty: { icon: IconName; title: string };
  action?: Action;
};

const AT_FIRST = 3;
const STEP = 20;

/** A section that shows its first few records, and more on request. */
export function RecordSection<Item extends { id: string }>({
  title,
  items,
  renderItem,
  empty,
  action,
}: Props<Item>): ReactElement {
  const [shown, setShown] = useState(AT_FIRST);
  const more = Math.min(items.length - shown, STEP);
  return (
    <Section title={title} action={action}>
      {items.length === 0 && <NothingYet compact {...empty} />}
      {items.slice(0, shown).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {more > 0 && (
        <Button
          variant="text"
          label={`Show ${more} more`}
          spokenLabel={`${title}: show ${more} more`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </Section>
  );
}
