import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, useTheme } from '../../theme/theme';
import { DeferredContent } from '../layout/DeferredContent';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Shows a back button, which Android's back button also triggers. */
  onBack?: () => void;
  children: ReactNode;
}

const MAX_HEIGHT_FRACTION = 0.88;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { tw } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={0.6}
      style={[props.style, tw`bg-scrim`]}
      // TalkBack stops at any labelled view, and the library's defaults are in English.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onDismiss, onBack, children }: SheetProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: MOTION_DURATION_MS });

  // A new title is a new page of the same sheet, which starts at its top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      onBack={onBack ?? (() => sheetRef.current?.close())}
    >
      <DeferredContent>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          animationConfigs={animationConfigs}
          maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
          backdropComponent={Backdrop}
          backgroundComponent={null}
          handleComponent={null}
          style={tw`overflow-hidden rounded-t-sheet bg-controlBackground`}
          onClose={onDismiss}
        >
          <BottomSheetScrollView
            ref={scrollRef}
            contentContainerStyle={[tw`gap-2 px-5 pt-2.5`, { paddingBottom: insets.bottom + 20 }]}
          >
            <View style={tw`h-1 w-9 self-center rounded-full bg-foregroundMuted/60`} />
            <View style={tw`flex-row items-center gap-3`}>
              {onBack && (
                <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
              )}
              <AppText
                role="heading"
                variant="title"
                maxFontSizeMultiplier={1.4}
                style={tw`flex-1`}
              >
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </DeferredContent>
    </Overlay>
  );
}
