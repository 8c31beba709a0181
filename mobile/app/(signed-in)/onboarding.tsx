export { Onboarding as default } from '@/components/household/onboarding';
