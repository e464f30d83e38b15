import type { Category, Language } from '@kikir/common';
import type { Layout } from '../layouts/layout';

export interface Community {
  name: string;
  category: Category;
  language: Language;
  /** Credited with the community's posts in rotation. */
  creatorNames: readonly string[];
  layoutsByTitle: Record<string, Layout>;
}
