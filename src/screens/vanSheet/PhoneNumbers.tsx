import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactButtons } from '@/components/roster/ContactButtons';
import { Icon, ListGroup, ListRow } from '@/components/ui';
import type { VanSheet } from './vanSheet';

/** Collapsed at first, so that the stops stay in view. */
export function PhoneNumbers({ contacts }: Pick<VanSheet, 'contacts'>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (contacts.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon="phone-outline"
        title={t('vanSheet.phoneNumbers')}
        value={`${contacts.length}`}
        right={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} tone="faint" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        contacts.map(({ member, name, role }) => (
          <ListRow
            key={member.id}
            title={name}
            detail={[member.contact.phone, role].filter(Boolean).join('\n')}
            right={<ContactButtons member={member} compact />}
          />
        ))}
    </ListGroup>
  );
}
