import { getCapacityTerm, type Case } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/Header';
import { EqualColumns } from '../../components/Layout';
import { PendingBadge } from '../../components/PendingBadge';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberLabels } from '../../hooks/useMemberLabels';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { createThemedStyles } from '../../hooks/useTheme';
import { joinValues } from '../../i18n/formatter';
import { describeCase, describeCourt } from '../../i18n/recordDescriptions';
import { listOpponents } from '../../stores/selectors/caseSelectors';
import { CaseMenu } from './CaseMenu';
import { CaseStatusPill } from './CaseStatusPill';

function PartyCard({
  caption,
  name,
  onPress,
}: {
  caption: string;
  name: string;
  onPress?: () => void;
}): ReactElement {
  return (
    <Card onPress={onPress} style={useStyles().party}>
      <AppText size="xs" color="onPrimaryMuted">
        {caption}
      </AppText>
      <AppText weight="bold" color="onPrimary">
        {name}
      </AppText>
    </Card>
  );
}

export function CaseHeader({ courtCase }: { courtCase: Case }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const getMemberLabel = useMemberLabels();
  const client = useRecord('clients', courtCase.clientId);
  const opponents = useRecords((records) => listOpponents(records, courtCase));

  return (
    <DetailHeader
      title={describeCase(formatter, courtCase)}
      subtitle={joinValues(
        describeCourt(formatter, courtCase),
        ...courtCase.assignedUids.map((uid) => getMemberLabel(uid).shortName),
      )}
      actions={
        <>
          <PendingBadge resource="cases" id={courtCase.id} color="onPrimary" />
          <CaseStatusPill status={courtCase.status} />
          <CaseMenu courtCase={courtCase} />
        </>
      }
    >
      <EqualColumns gap="sm">
        <PartyCard
          caption={joinValues(
            t('fieldLabels.clientId'),
            getCapacityTerm(courtCase.clientCapacity, courtCase),
          )}
          name={client?.name ?? ''}
          onPress={() => navigation.navigate('ClientDetail', { clientId: courtCase.clientId })}
        />
        <PartyCard
          caption={joinValues(
            t('cases.opponent'),
            opponents[0] && getCapacityTerm(opponents[0].capacity, courtCase),
          )}
          name={joinValues(...opponents.map(({ name }) => name)) || t('cases.noOpponent')}
        />
      </EqualColumns>
    </DetailHeader>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    party: {
      flexGrow: 1,
      justifyContent: 'flex-start',
      gap: 0,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.md,
      backgroundColor: colors.onPrimaryTint,
      boxShadow: [],
    },
  }),
);
