import type { Suggestions } from '@/domain/draft/suggestions';
import type { DraftContext } from '@/domain/draft/types';
import type { DraftShipment } from '@/domain/types';
import type { FormSection } from './form/form-section';

export type StepProps = {
  section: FormSection<DraftShipment>;
  context: DraftContext;
  suggestions: Suggestions;
};
