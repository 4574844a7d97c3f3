/** Answers to the questions asked most lately. The least recently asked is dropped first. */
export class RecentAnswers<Answer> {
  private readonly answers = new Map<string, Answer>();

  constructor(private readonly capacity: number) {}

  get(question: object, work: () => Answer): Answer {
    const key = JSON.stringify(question);
    const answer = this.answers.get(key) ?? work();
    this.answers.delete(key);
    this.answers.set(key, answer);
    if (this.answers.size > this.capacity) this.answers.delete(this.answers.keys().next().value as string);
    return answer;
  }

  values(): Iterable<Answer> {
    return this.answers.values();
  }

  clear(): void {
    if (this.answers.size) this.answers.clear();
  }
}
