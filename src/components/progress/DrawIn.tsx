import { useEffect, useState, type ReactNode } from 'react';
import { motion } from '../../constants/theme';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useAnimatedParts } from '../useAnimatedParts';
import type { DrawInProps } from './AnimatedDrawIn';

/** Uncovers its content from the left. If the animation is slow to load, the content is shown still, and stays so. */
export function DrawIn(props: DrawInProps): ReactNode {
  const animation = useAnimatedParts();
  const reducedMotion = useReducedMotion();
  const [tooLate, setTooLate] = useState(false);
  useEffect(() => {
    if (animation) return;
    const timer = setTimeout(() => setTooLate(true), motion.quickMs);
    return () => clearTimeout(timer);
  }, [animation]);

  if (reducedMotion || tooLate) return props.children;
  return animation && <animation.AnimatedDrawIn {...props} />;
}
