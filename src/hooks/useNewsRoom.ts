import { useContext, useState } from 'react';
import { spacing } from '../constants/theme';
import { NewsContext } from '../contexts/NewsContext';

interface NewsRoom {
  hasNews: boolean;
  /** The room that news has left. Scrolled content takes it up, or its end would pull everything down. */
  freed: number;
  onNewsHeight(height: number): void;
}

export function useNewsRoom(): NewsRoom {
  const hasNews = useContext(NewsContext) !== undefined;
  const [height, onNewsHeight] = useState(0);
  const freed = hasNews || height === 0 ? 0 : height + spacing.gutter;
  return { hasNews, freed, onNewsHeight };
}
