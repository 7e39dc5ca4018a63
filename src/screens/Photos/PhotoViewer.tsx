import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Notice, Sheet, Touchable} from '../../components';
import {Photo, type PhotoSource} from '../../components/Photo';

interface PhotoViewerProps {
  title: string;
  source: PhotoSource;
  /** The preview, which opens the whole photo when pressed. */
  children: ReactNode;
}

export function PhotoViewer({title, source, children}: PhotoViewerProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const imageProps = {
    source,
    accessible: true,
    'aria-label': title,
    resizeMode: 'contain',
    style: styles.photo,
  } as const;
  return (
    <>
      <Touchable
        aria-label={t('inventory.photo.view')}
        onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <Sheet title={title} isTall onClose={() => setIsOpen(false)}>
          <Photo
            {...imageProps}
            size="full"
            fallback={
              <Photo
                {...imageProps}
                size="thumbnail"
                fallback={
                  <Notice
                    tone="neutral"
                    text={t('inventory.photo.notLoaded')}
                  />
                }
              />
            }
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({photo: {flex: 1}});
