import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { FieldFrame } from '../../components/form/Field';
import { Picker } from '../../components/form/PickerField';
import { useFormatter } from '../../hooks/useFormatter';
import { useLawyerOptions } from '../../hooks/usePickerOptions';
import { useRecords } from '../../hooks/useRecords';
import type { CaseFilter } from '../../stores/selectors/caseList';
import { listUsedCourts } from '../../stores/selectors/courtSelectors';

interface CaseFilterSheetProps {
  filter: CaseFilter;
  onChange: (changes: Partial<CaseFilter>) => void;
  onClose: () => void;
}

export function CaseFilterSheet({ filter, onChange, onClose }: CaseFilterSheetProps): ReactElement {
  const { t } = useFormatter();
  const courts = [...useRecords(listUsedCourts)].sort();
  const lawyerOptions = [{ value: null, label: t('common.all') }, ...useLawyerOptions()];

  return (
    <BottomSheet
      title={t('cases.filter')}
      onClose={onClose}
      footer={<Button label={t('cases.showResults')} onPress={onClose} />}
    >
      <Picker
        label={t('fieldLabels.court')}
        icon="business-outline"
        options={courts.map((court) => ({ id: court, label: court }))}
        value={filter.court}
        isClearable
        onChange={(court) => onChange({ court })}
      />
      <FieldFrame label={t('cases.lawyer')}>
        <ChipRow>
          {lawyerOptions.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === filter.assignedUid}
              onPress={() => onChange({ assignedUid: value })}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </BottomSheet>
  );
}
