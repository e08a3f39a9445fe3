import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row, SpreadRow } from '../../components/Layout';
import { FONT_SIZE, LINE_HEIGHT_RATIO, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors, useTextScale } from '../../hooks/useTheme';

const MIN_PERCENT = 100;
const MAX_PERCENT = 200;
const STEP_PERCENT = 10;

interface ReadingSizeCardProps {
  percent: number;
  onChange: (percent: number) => void;
}

/** During a drag only the sample changes, so that the slider does not move under the finger. */
export function ReadingSizeCard({ percent, onChange }: ReadingSizeCardProps): ReactElement {
  const { t } = useFormatter();
  const colors = useColors();
  const [draftPercent, setDraftPercent] = useState(percent);
  const fontSize = FONT_SIZE.sm * useTextScale(draftPercent);

  function savePercent(value: number): void {
    const clampedPercent = Math.min(Math.max(Math.round(value), MIN_PERCENT), MAX_PERCENT);
    setDraftPercent(clampedPercent);
    onChange(clampedPercent);
  }

  return (
    <Card>
      <SpreadRow>
        <AppText weight="bold">{t('settings.readingSize')}</AppText>
        <AppText weight="bold" color="primary" aria-live="polite">
          {t('settings.percent', { value: draftPercent })}
        </AppText>
      </SpreadRow>
      <Row gap="xs">
        <IconButton
          icon="remove"
          label={t('settings.decreaseSize')}
          isDisabled={percent === MIN_PERCENT}
          onPress={() => savePercent(percent - STEP_PERCENT)}
        />
        <Slider
          accessibilityLabel={t('settings.readingSize')}
          minimumValue={MIN_PERCENT}
          maximumValue={MAX_PERCENT}
          step={STEP_PERCENT}
          value={percent}
          onValueChange={setDraftPercent}
          onSlidingComplete={savePercent}
          minimumTrackTintColor={colors.primaryText}
          maximumTrackTintColor={colors.textMuted}
          thumbTintColor={colors.primaryText}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t('settings.increaseSize')}
          isDisabled={percent === MAX_PERCENT}
          onPress={() => savePercent(percent + STEP_PERCENT)}
        />
      </Row>
      <Divider />
      <AppText style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}>
        {t('settings.sample')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET_SIZE } });
