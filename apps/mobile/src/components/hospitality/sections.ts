import type { ListingSection } from '@tajhiz/contract';
import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Recycle from 'lucide-react-native/icons/recycle';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Glyph } from '@/components/ui';

export const SECTION_GLYPHS: Record<ListingSection, Glyph> = {
  experts: BriefcaseBusiness,
  installation: Wrench,
  construction: HardHat,
  rental: CalendarClock,
  financing: Landmark,
  franchising: Store,
  employment: ChefHat,
  business_sale: KeyRound,
  used_equipment: Recycle,
  opportunities: Lightbulb,
};

export function openSection(section: ListingSection): void {
  router.push(`/services/${section}`);
}
