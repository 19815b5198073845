export { QuizScreen as default } from '@/components/learn/QuizScreen';
