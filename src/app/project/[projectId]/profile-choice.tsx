export { ProfileChoiceSheet as default } from '@/components/calculation/ProfileChoiceSheet';
