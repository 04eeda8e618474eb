import { isEqual, keyBy, partition } from 'es-toolkit';

import type { Paint } from '../catalog/paint';
import type { PaintRequirement } from '../inventory/paintRequirement';

/** A component for which the matcher found no certain paint. */
export interface PaintQuestion {
  requirementId: string;
  componentIndex: number;
  lineText: string;
  /** The part of lineText that names the paint. */
  query: string;
  suggestions: Paint[];
}

export interface KitReview {
  /** One for each line, including those that still have a question. */
  requirements: PaintRequirement[];
  questions: PaintQuestion[];
  /** The titles and remarks that name no paint. */
  skippedTexts: string[];
}

function hasQuestion(review: KitReview, requirement: PaintRequirement): boolean {
  return review.questions.some(question => question.requirementId === requirement.id);
}

export function getMatchedRequirements(review: KitReview): PaintRequirement[] {
  return review.requirements.filter(requirement => !hasQuestion(review, requirement));
}

/** Applies changes to the result of getMatchedRequirements and keeps the order of the lines. */
export function replaceMatchedRequirements(
  review: KitReview,
  matchedRequirements: readonly PaintRequirement[],
): KitReview {
  const matchedById = keyBy(matchedRequirements, ({ id }) => id);
  const requirements = review.requirements.flatMap(requirement =>
    hasQuestion(review, requirement) ? requirement : (matchedById[requirement.id] ?? []),
  );
  return { ...review, requirements };
}

/** A paint answers every question about the same text. A null paintId removes the question's line. */
export function answerQuestion(
  review: KitReview,
  question: PaintQuestion,
  paintId: string | null,
): KitReview {
  const { requirements, questions } = review;
  const { requirementId } = question;
  if (paintId === null) {
    return {
      ...review,
      requirements: requirements.filter(({ id }) => id !== requirementId),
      questions: questions.filter(other => other.requirementId !== requirementId),
    };
  }
  const [answeredQuestions, openQuestions] = partition(
    questions,
    other => other.query === question.query && isEqual(other.suggestions, question.suggestions),
  );
  const setPaint = (requirement: PaintRequirement): PaintRequirement => ({
    ...requirement,
    components: requirement.components.map((component, index) =>
      answeredQuestions.some(
        other => other.requirementId === requirement.id && other.componentIndex === index,
      )
        ? { ...component, paintIds: [paintId] }
        : component,
    ),
  });
  return { ...review, requirements: requirements.map(setPaint), questions: openQuestions };
}
