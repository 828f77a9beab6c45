import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  StyleSheet,
  View,
} from 'react-native';
import { create } from 'zustand';
import { motion } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOverlayTurn } from '../hooks/useOverlayQueue';
import { surfaces } from '../styles/surfaces';

export interface OverlayProps {
  label: string;
  /** Back, Escape and VoiceOver's escape gesture. */
  onDismiss(): void;
  fade?: boolean;
  children: ReactNode;
}

const useShown = create<{ layer: ReactNode }>(() => ({ layer: null }));

function Layer({
  label,
  onDismiss,
  fade,
  children,
}: OverlayProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(fade ? 0 : 1));
  useAnnouncement(label);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (!fade) return undefined;
    const fadeIn = Animated.timing(opacity, {
      toValue: 1,
      duration: motion.quickMs,
      useNativeDriver: true,
    });
    fadeIn.start();
    return fadeIn.stop;
  }, [fade, opacity]);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => listener.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

/**
 * Covers the screen, once the overlays rendered before it have gone. Phones use
 * no Modal, because iOS freezes when one opens while another is up or closing.
 *
 * The host draws the children one commit after their parent. A text field in
 * them therefore takes `defaultValue`, or a `value` held inside the overlay.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  const id = useId();
  const isShown = useOverlayTurn(props.onDismiss);
  // The app's other contexts lie above the host.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  useLayoutEffect(() => {
    if (!isShown) return undefined;
    useShown.setState({
      layer: (
        <NavigationContext key={id} value={navigation}>
          <NavigationRouteContext value={route}>
            <Layer {...props} />
          </NavigationRouteContext>
        </NavigationContext>
      ),
    });
    return () => useShown.setState({ layer: null });
  }, [id, isShown, navigation, route, props]);
  return null;
}

/** Draws the current overlay above `children`, and hides them from screen readers meanwhile. */
export function OverlayHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const layer = useShown(shown => shown.layer);
  return (
    <View style={surfaces.page}>
      <View aria-hidden={!!layer} collapsable={false} style={styles.pages}>
        {children}
      </View>
      {layer}
    </View>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
