export { ChartScreen as default } from '@/components/chart/ChartScreen';
