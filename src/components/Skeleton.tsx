import {Fragment} from 'react';
import ContentLoader, {Rect} from 'react-content-loader/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {radii, sizes, useColors} from '../theme';
import {RowCard} from './Card';

const ROW_HEIGHT = 70;

/** A card of placeholder rows, shown while a list loads. */
export function Skeleton({rowCount = 6}: {rowCount?: number}) {
  const {t} = useTranslation();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const rowTops = Array.from(
    {length: rowCount},
    (_, index) => index * ROW_HEIGHT + 11,
  );
  return (
    <RowCard>
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <ContentLoader
          animate={!isMotionReduced}
          width="100%"
          height={rowCount * ROW_HEIGHT}
          backgroundColor={colors.border}
          foregroundColor={colors.background}>
          {rowTops.map(top => (
            <Fragment key={top}>
              <Rect
                x={0}
                y={top}
                rx={radii.thumbnail}
                width={sizes.thumbnail}
                height={sizes.thumbnail}
              />
              <Rect x={60} y={top + 8} rx={6} width="52%" height={13} />
              <Rect x={60} y={top + 29} rx={5} width="32%" height={10} />
            </Fragment>
          ))}
        </ContentLoader>
      </View>
    </RowCard>
  );
}
