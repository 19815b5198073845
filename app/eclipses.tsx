export { EclipsesScreen as default } from '@/components/eclipses/EclipsesScreen';
