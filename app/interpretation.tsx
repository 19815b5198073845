export { InterpretationScreen as default } from '@/components/dictionary/InterpretationScreen';
