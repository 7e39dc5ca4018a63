import {createContext, type ReactNode, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {createStyles, radii, shadows, spacing, useColors} from '../theme';
import {Button} from './Button';
import {DISMISSAL_DELAY_MS} from './Sheet';
import {Text} from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks in a dialog, and resolves with whether the user agreed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [request, setRequest] = useState<
    (Confirmation & {resolve: (isConfirmed: boolean) => void}) | null
  >(null);
  const confirm = useCallback<Confirm>(
    confirmation =>
      new Promise(resolve =>
        setTimeout(
          () => setRequest({...confirmation, resolve}),
          DISMISSAL_DELAY_MS,
        ),
      ),
    [],
  );

  const answer = (isConfirmed: boolean) => {
    setRequest(null);
    request?.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Modal
          isVisible
          statusBarTranslucent
          animationIn="fadeIn"
          animationInTiming={150}
          backdropColor={colors.scrim}
          backdropOpacity={1}
          backdropTransitionInTiming={150}
          onBackdropPress={() => answer(false)}
          onBackButtonPress={() => answer(false)}>
          <View role="alertdialog" aria-modal style={styles.dialog}>
            <ScrollView contentContainerStyle={styles.texts}>
              <Text role="heading" variant="title">
                {request.title}
              </Text>
              <Text isMuted>{request.message}</Text>
            </ScrollView>
            <Button
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel}
              onPress={() => answer(true)}
            />
            <Button
              variant="plain"
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = createStyles(colors => ({
  dialog: {
    width: '100%',
    maxWidth: 350,
    maxHeight: '88%',
    alignSelf: 'center',
    padding: 20,
    paddingBottom: spacing.sm,
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
  texts: {gap: spacing.xs, paddingBottom: spacing.md},
}));
