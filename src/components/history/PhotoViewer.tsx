import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '../../constants/theme';
import { usePhotosLocked } from '../../hooks/usePhotoLock';
import { surfaces } from '../../styles/surfaces';
import { GlassDisc } from '../GlassDisc';
import { ScrollArea } from '../ScrollArea';
import { useAnimatedParts } from '../useAnimatedParts';
import { FullScreen } from './FullScreen';
import type { PagerProps } from './SwipeZoom';

interface PhotoViewerProps extends PagerProps {
  title: string;
  subtitle: string;
  onClose(): void;
  /** Absent when the page has no photo to delete. */
  onDelete?(): void;
  /** Between the previous and next discs. */
  control?: ReactNode;
  /** Under the photo. */
  children?: ReactNode;
}

/** Photos one at a time on the whole screen. The discs do what a swipe does, for those who cannot swipe. */
export function PhotoViewer({
  title,
  subtitle,
  onClose,
  onDelete,
  control,
  children,
  ...pager
}: PhotoViewerProps): ReactElement {
  const gestures = useAnimatedParts();
  // A locked photo's cover needs the tap that the gestures would take.
  const locked = usePhotosLocked();
  const { index, count, onIndexChange, renderPage } = pager;
  return (
    <FullScreen
      announced
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      accessory={
        onDelete && (
          <GlassDisc
            icon="trash-2"
            label="Delete photo"
            color={palette.destructiveText}
            onPress={onDelete}
          />
        )
      }
      stage={
        gestures && !locked ? (
          <gestures.SwipeZoom {...pager} />
        ) : (
          renderPage(index)
        )
      }
    >
      <ScrollArea>{children}</ScrollArea>
      <View style={surfaces.row}>
        <GlassDisc
          icon="chevron-left"
          label="Previous"
          repeatable
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <View style={surfaces.rest}>{control}</View>
        <GlassDisc
          icon="chevron-right"
          label="Next"
          repeatable
          disabled={index === count - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
    </FullScreen>
  );
}
