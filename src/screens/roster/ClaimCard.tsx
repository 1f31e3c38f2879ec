// Offers someone who has joined the roster entry that the captain typed for them.
import { useTranslation } from 'react-i18next';
import { getMemberOption } from '@/components/roster/options';
import { Banner, Button, Card, PickerSheet, Row, Stack, Text } from '@/components/ui';
import { findMatchingEntry, listUnclaimedEntries } from '@/domain/roster/claims';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useTeam } from '@/hooks/useTeam';

interface Props {
  isBusy: boolean;
  onClaim(entryId: string): unknown;
  onFind(): void;
}

export function ClaimCard({ isBusy, onClaim, onFind }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const entry = findMatchingEntry(team, useMe());
  if (!entry)
    return (
      <Banner
        icon="account-search-outline"
        title={t('roster.claim.title')}
        text={t(isBusy ? 'roster.claim.busy' : 'roster.claim.text')}
        action={isBusy ? undefined : { label: t('roster.claim.find'), onPress: onFind }}
      />
    );

  const { label, detail, left } = getMemberOption(team, entry, format);
  return (
    <Card tone="primary" gap="md">
      <Row gap="md">
        {left}
        <Stack gap="none" grow>
          <Text role="heading" variant="subheading">
            {t('roster.claim.confirmTitle', { name: label })}
          </Text>
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        </Stack>
      </Row>
      <Stack gap="none">
        <Button
          icon="check"
          haptic="commit"
          label={t('roster.claim.accept')}
          loading={isBusy}
          onPress={() => onClaim(entry.id)}
        />
        <Button
          variant="text"
          size="small"
          label={t('roster.claim.decline')}
          disabled={isBusy}
          onPress={onFind}
        />
      </Stack>
    </Card>
  );
}

/** Picks null for "I'm not on this list". Render it outside the roster's list: nested lists do not scroll in a browser. */
export function ClaimPicker(picker: { onPick(entryId: string | null): unknown; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  return (
    <PickerSheet<string | null>
      title={t('roster.claim.pick')}
      options={[
        ...listUnclaimedEntries(team).map((entry) => getMemberOption(team, entry, format)),
        {
          value: null,
          icon: 'account-plus-outline',
          label: t('roster.claim.notListed'),
          detail: t('roster.claim.notListedDetail'),
        },
      ]}
      {...picker}
    />
  );
}
