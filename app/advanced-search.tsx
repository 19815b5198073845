export { AdvancedSearchScreen as default } from '@/components/advanced-search/AdvancedSearchScreen';
