import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  IconButton,
  RowCard,
  SelectRow,
  SelectSheet,
  Text,
} from '../../components';
import {
  countPages,
  getLabelsPerPage,
  LABEL_LAYOUTS,
  LABEL_STOCKS,
  type LabelLayout,
} from '../../domain/labels';
import {spacing} from '../../theme';
import {formatNumber} from '../../utils/numbers';
import {SheetPreview} from './SheetPreview';

export interface Paper {
  layout: LabelLayout;
  skipCount: number;
}

interface PaperCardProps {
  paper: Paper;
  labelCount: number;
  onChange: (paper: Paper) => void;
}

/** Writes the decimals of a size such as `63.5 × 38.1 mm` in the user's notation. */
function formatLabelSize(size: string): string {
  return size.replace(/\d+\.\d+/g, value => formatNumber(Number(value), 1));
}

export function PaperCard({
  paper: {layout, skipCount},
  labelCount,
  onChange,
}: PaperCardProps) {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const stock = LABEL_STOCKS[layout];
  const isRoll = stock.paper === 'roll';
  const changeSkipCount = (step: number) =>
    onChange({layout, skipCount: skipCount + step});

  const options = LABEL_LAYOUTS.map(value => {
    const option = LABEL_STOCKS[value];
    return {
      value,
      label:
        option.paper === 'roll'
          ? t('labels.roll')
          : t('labels.sheet', {
              paper: option.paper,
              labels: getLabelsPerPage(option),
            }),
      description: `${option.product} · ${formatLabelSize(option.size)}`,
    };
  });

  return (
    <>
      <RowCard>
        <SelectRow
          icon={StickyNote}
          label={t('labels.paper')}
          value={stock.product}
          onPress={() => setIsChoosing(true)}
        />
        <View style={styles.details}>
          <SheetPreview
            stock={stock}
            skipCount={skipCount}
            labelCount={labelCount}
          />
          <View style={styles.text}>
            <Text variant="row">
              {isRoll
                ? t('labels.roll')
                : t('labels.sheetCount', {
                    count: countPages(stock, labelCount, skipCount),
                    paper: stock.paper,
                  })}
            </Text>
            <Text variant="caption" isMuted>
              {formatLabelSize(stock.size)}
            </Text>
            <Text variant="caption" isMuted>
              {t('labels.scaleHint')}
            </Text>
          </View>
        </View>
        {!isRoll && (
          <View style={styles.stepper}>
            <Text style={styles.text}>{t('labels.skipCount')}</Text>
            <IconButton
              icon={Minus}
              label={t('labels.skipFewer')}
              isDisabled={skipCount === 0}
              onPress={() => changeSkipCount(-1)}
            />
            <Text variant="strong" align="center" style={styles.count}>
              {skipCount}
            </Text>
            <IconButton
              icon={Plus}
              label={t('labels.skipMore')}
              isDisabled={skipCount === getLabelsPerPage(stock) - 1}
              onPress={() => changeSkipCount(1)}
            />
          </View>
        )}
      </RowCard>
      {isChoosing && (
        <SelectSheet
          title={t('labels.paper')}
          options={options}
          value={layout}
          onSelect={value => onChange({layout: value, skipCount: 0})}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  text: {flex: 1},
  stepper: {
    marginRight: -spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  count: {minWidth: spacing.xl},
});
