// The larger screens beyond the tabs. On the web they are one download, which starts once Today shows.
export { Account } from '@/components/account/account';
export { AppointmentDetail } from '@/components/appointments/appointment-detail';
export { AppointmentForm } from '@/components/appointments/appointment-form';
export { DocumentScreen } from '@/components/documents/document-screen';
export { HouseholdDetail } from '@/components/household/household-detail';
export { Onboarding } from '@/components/household/onboarding';
export { PetDetail } from '@/components/pets/pet-detail';
export { PetForm } from '@/components/pets/pet-form';
export { Subscription } from '@/components/subscription/subscription';
export { SymptomForm } from '@/components/symptoms/symptom-form';
export { RoutinePicker } from '@/components/tasks/routine-picker';
export { TaskForm } from '@/components/tasks/task-form';
export { TaskHistory } from '@/components/tasks/task-history';
export { WeightForm } from '@/components/weights/weight-form';
