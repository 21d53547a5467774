import { strings } from '../../locales/index.js';
import { answerScans } from '../../scanning/changeScans.js';
import { loadContact } from '../../scanning/contactAnswers.js';
import { ServiceQuestions } from './ServiceQuestions.js';

export function ContactScreen() {
  return <ServiceQuestions prepare={prepare} />;
}

async function prepare({ phone, service, useCase, params: { scanId } }) {
  const questions = service.questions.filter(({ id }) => useCase.editable?.includes(id));
  const contact = await loadContact(phone, scanId, questions);
  // What the badge gave would come back in place of an empty answer.
  const requiredIfOnBadge = (question) =>
    contact.scan.details[question.id] ? { ...question, required: true } : question;
  return {
    title: strings.useCases.editContact,
    submitLabel: strings.common.save,
    questions: questions.map(requiredIfOnBadge),
    scans: [contact.scan],
    initialAnswers: contact.answers,
    async onSubmit(answers) {
      await answerScans(phone, [scanId], questions, answers);
    },
  };
}
