export { ProviderPicker as default } from '@/components/hospitality/ProviderPicker';
