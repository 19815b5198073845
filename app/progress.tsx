export { ProgressScreen as default } from '@/components/learn/ProgressScreen';
