import type { CatalogCategory } from '@tajhiz/contract';
import type { CategoryIcon } from '@tajhiz/look';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Package from 'lucide-react-native/icons/package';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Shirt from 'lucide-react-native/icons/shirt';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tag from 'lucide-react-native/icons/tag';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Glyph } from '@/components/ui';
import { nameIn } from '@/lib/typesetting';
import { useLanguage } from '@/stores/preferences';

const ICONS: Partial<Record<string, Glyph>> = {
  cooking: CookingPot,
  cold: Refrigerator,
  coffee: Coffee,
  furniture: Armchair,
  tableware: Utensils,
  hygiene: SprayCan,
  consumables: Package,
  parts: Wrench,
  bakery: Croissant,
  bedding: BedDouble,
  clothing: Shirt,
} satisfies Record<CategoryIcon, Glyph>;

/** A newer server may name an icon that this version lacks. */
export function categoryGlyph(iconKey: string): Glyph {
  return ICONS[iconKey] ?? Tag;
}

/** The categories directly under one, leaving out those with nothing on sale. */
export function categoriesUnder(
  all: CatalogCategory[],
  parentId: string | null,
): CatalogCategory[] {
  return all.filter((category) => category.parentId === parentId && category.productCount > 0);
}

/** A category and its ancestors, from the top down. */
export function pathTo(all: CatalogCategory[], id: string | null | undefined): CatalogCategory[] {
  const category = all.find((candidate) => candidate.id === id);
  return category ? [...pathTo(all, category.parentId), category] : [];
}

export function openCategory(id: string): void {
  router.push({ pathname: '/products', params: { category: id } });
}

/** Gives a product's or a category's name in the user's language. */
export function useNameOf(): (named: { name: string; nameAr: string | null }) => string {
  const language = useLanguage();
  return ({ name, nameAr }) => nameIn(language, name, nameAr);
}
