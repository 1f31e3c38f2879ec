import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { openDialer } from '@/services/device/dialer';

const icons = { tel: 'phone-outline', sms: 'message-text-outline' } as const;

interface Props {
  member: Member;
  /** Icons without labels, for the end of a row. */
  compact?: boolean;
}

/** Call and Text. Renders nothing if `member` has no phone number. */
export function ContactButtons({ member, compact = false }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { notices, diagnostics } = useStores();
  const { phone } = member.contact;
  if (!phone) return null;

  const open = (scheme: keyof typeof icons) =>
    openDialer(scheme, phone).catch(() => {
      // The error's message holds the phone number, so only the scheme is logged.
      diagnostics.logEvent('dialer.unavailable', { scheme });
      notices.getState().show({ text: t('roster.contact.failed', { phone }) });
    });

  return (
    <Row gap={compact ? 'xs' : 'sm'}>
      {(['tel', 'sms'] as const).map((scheme) => {
        const fullLabel = t(`roster.contact.${scheme}Person`, { name: format.name(member) });
        const button = { icon: icons[scheme], variant: 'tonal', onPress: () => open(scheme) } as const;
        return compact ? (
          <IconButton key={scheme} {...button} tone="primary" label={fullLabel} />
        ) : (
          <Button
            key={scheme}
            {...button}
            label={t(`roster.contact.${scheme}`)}
            accessibilityLabel={fullLabel}
          />
        );
      })}
    </Row>
  );
}
