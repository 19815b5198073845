export { CurvesScreen as default } from '@/components/curves/CurvesScreen';
