import { BUSINESS_TYPES, getCountry, type Business } from '../../account/registration';
import { formatDay } from '../../lib/time';
import { spacing } from '../../theme';
import { DetailRow, Icon, SettingsGroup } from '../ui';

/** The submitted details. The field that a rejection names is marked. */
export function RegistrationDetails({ business }: { business: Business }) {
  const typeLabel = BUSINESS_TYPES.find(({ value }) => value === business.type)?.label;
  const taxIdText = business.taxIdSuffix ? `Ending in ${business.taxIdSuffix}` : 'Not given';
  const rows: { field: Business['rejectedField']; label: string; value?: string }[] = [
    { field: 'legalName', label: 'Legal name', value: business.legalName },
    { field: 'type', label: 'Business type', value: typeLabel },
    { field: 'country', label: 'Country', value: getCountry(business.country).name },
    { field: 'region', label: 'State or region', value: business.region },
    { field: 'taxId', label: 'Tax ID', value: taxIdText },
  ];

  return (
    <SettingsGroup
      title="What you sent"
      detail={formatDay(business.submittedAt)}
      dividerInset={spacing.lg}
    >
      {rows.map(({ field, label, value }) => {
        const isRejected = field === business.rejectedField;
        return (
          <DetailRow
            key={field}
            align="right"
            label={label}
            value={value}
            valueColor={isRejected ? 'danger' : 'text'}
          >
            {isRejected && (
              <Icon isInline name="alert-circle" size={18} color="danger" label="Rejected" />
            )}
          </DetailRow>
        );
      })}
    </SettingsGroup>
  );
}
