import {
  BookCheck,
  FileUp,
  FolderTree,
  Languages,
  MapPin,
  Megaphone,
  Package,
  ReceiptText,
  Store,
  Tag,
  UserX,
  type LucideIcon,
} from 'lucide-react';
import type { ComponentType } from 'react';
import { CategoryEditor, CategoryList } from '../pages/categories';
import { CityEditor, CityList } from '../pages/cities';
import { ImportPage } from '../pages/importing/ImportPage';
import { ListingEditor, ListingList } from '../pages/listings';
import { OfferEditor, OfferList } from '../pages/offers';
import { ErasureList, ErasureRegister, OrderList } from '../pages/oversight';
import { ProductEditor, ProductList } from '../pages/products/products';
import { SynonymEditor, SynonymList } from '../pages/synonyms';
import { VendorEditor, VendorList } from '../pages/vendors/vendors';

interface DeskSection {
  group: string;
  path: string;
  title: string;
  Icon: LucideIcon;
  Page: ComponentType;
  Editor?: ComponentType;
}

/** The sidebar and the routes both come from this table. */
export const SECTIONS: DeskSection[] = [
  {
    group: 'Catalogue',
    path: '/vendors',
    title: 'Vendeurs',
    Icon: Store,
    Page: VendorList,
    Editor: VendorEditor,
  },
  {
    group: 'Catalogue',
    path: '/categories',
    title: 'Catégories',
    Icon: FolderTree,
    Page: CategoryList,
    Editor: CategoryEditor,
  },
  {
    group: 'Catalogue',
    path: '/products',
    title: 'Produits',
    Icon: Package,
    Page: ProductList,
    Editor: ProductEditor,
  },
  {
    group: 'Catalogue',
    path: '/offers',
    title: 'Offres',
    Icon: Tag,
    Page: OfferList,
    Editor: OfferEditor,
  },
  {
    group: 'Catalogue',
    path: '/import',
    title: 'Import de tarifs',
    Icon: FileUp,
    Page: ImportPage,
  },
  {
    group: 'Catalogue',
    path: '/listings',
    title: 'Annonces',
    Icon: Megaphone,
    Page: ListingList,
    Editor: ListingEditor,
  },
  {
    group: 'Vocabulaire',
    path: '/cities',
    title: 'Villes',
    Icon: MapPin,
    Page: CityList,
    Editor: CityEditor,
  },
  {
    group: 'Vocabulaire',
    path: '/synonyms',
    title: 'Synonymes',
    Icon: Languages,
    Page: SynonymList,
    Editor: SynonymEditor,
  },
  { group: 'Suivi', path: '/orders', title: 'Commandes', Icon: ReceiptText, Page: OrderList },
  { group: 'Suivi', path: '/erasures', title: 'Effacements', Icon: UserX, Page: ErasureList },
  { group: 'Suivi', path: '/register', title: 'Registre', Icon: BookCheck, Page: ErasureRegister },
];
