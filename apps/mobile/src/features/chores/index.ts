export { DecisionSheet } from "./occurrence/DecisionSheet.tsx";
export { useFirstFew } from "./occurrence/OccurrenceList.tsx";
export { RequestCard } from "./occurrence/RequestCard.tsx";
export { useApprove } from "./occurrence/use-approve.ts";
export { ProposalCard } from "./proposals/ProposalCard.tsx";
export * from "./routines/index.ts";
export { Proposals } from "./proposals/Proposals.tsx";
export { CHORE_NEWS_WORDS } from "./news-words.ts";
export { CHORE_WRITE_WORDS } from "./write-words.ts";
