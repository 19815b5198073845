export { EntryScreen as default } from '@/components/dictionary/EntryScreen';
