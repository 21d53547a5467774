import { strings } from '../../locales/index.js';
import { answerScans } from '../../scanning/changeScans.js';
import { contactAnswers } from '../../scanning/contactAnswers.js';
import { ServiceQuestions } from './ServiceQuestions.js';

export function ContactScreen() {
  return <ServiceQuestions prepare={prepare} />;
}

async function prepare({ phone, service, use, params: { scanId } }) {
  const questions = service.questions.filter(({ id }) => use.editable?.includes(id));
  return {
    title: strings.uses.editContact,
    submitLabel: strings.common.save,
    questions,
    initialAnswers: await contactAnswers(phone, scanId, questions),
    onSubmit: (answers) => answerScans(phone, [scanId], questions, answers),
  };
}
