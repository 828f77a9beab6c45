import { createContext } from 'react';
import type { BannerProps } from '../components/Banner';

/** The banner that the open tab shows at its foot. There is none outside the tabs. */
export const NewsContext = createContext<BannerProps | undefined>(undefined);
