import type { ReactNode } from 'react';
import type { PlanTrouble } from '@/domain/api/plans';
import { PLAN_GROUPS, type PlanGroup } from '@/domain/plan-offers';
import { FAMILY_NAMES } from '@/domain/plan-words';
import { Badge, Banner } from '../ui/banner';
import { IconButton } from '../ui/button';
import { Chips } from '../ui/chips';
import { Field } from '../ui/field';
import { Inline, Stack } from '../ui/layout';
import { Text } from '../ui/text';

interface Props {
  search: string;
  setSearch: (text: string) => void;
  onSearchFocus: () => void;
  groups: PlanGroup[];
  group: PlanGroup | null;
  setGroup: (group: PlanGroup) => void;
  caption: string | undefined;
  troubles: PlanTrouble[];
  offline: boolean;
}

const troubleLine = ({ network, family, trouble }: PlanTrouble) =>
  `${family ? `${network} ${FAMILY_NAMES[family]}` : `Some ${network}`} orders are ${trouble} right now.`;

/** What narrows the plan list, and what the user should know about it. */
export function PlanFilters({ search, setSearch, groups, caption, ...props }: Props): ReactNode {
  return (
    <Stack gap="sm">
      <Field
        label="Search plans"
        hideLabel
        kind="search"
        icon="search"
        placeholder="Try 2GB or ₦500"
        value={search}
        onChangeText={setSearch}
        onFocus={props.onSearchFocus}
        trailing={
          !!search && (
            <IconButton icon="close" label="Clear search" color="muted" onPress={() => setSearch('')} />
          )
        }
      />
      {groups.length > 0 && (
        <Chips
          label="Kind of plan"
          hideLabel
          layout="scroll"
          options={groups.map((group) => ({ value: group, title: PLAN_GROUPS[group] }))}
          value={props.group}
          onChange={props.setGroup}
        />
      )}
      <Banner tone="accent" message={props.troubles.map(troubleLine).join(' ')} />
      {props.offline && groups.length > 0 && (
        <Inline>
          <Badge tone="accent" text="offline" />
          <Text variant="small" color="secondary">
            Last known plans and prices
          </Text>
        </Inline>
      )}
      {!!caption && (
        <Text variant="small" color="secondary" aria-live="polite">
          {caption}
        </Text>
      )}
    </Stack>
  );
}
