import type { Course } from '@/domain/course/importLegs';
import type { Answers } from '@/domain/course/questions';
import { type CourseReading, readCourse } from '@/domain/course/readCourse';

/** Reads `text` as the Import screen reads a paste. */
export const readTableText = (
  text: string,
  answers: Answers = {},
  course: Course = { legs: [], race: null },
): CourseReading => readCourse({ tables: [{ name: '', text }], maps: [] }, course, answers);
