;; Entries that correct or extend Festival's CMU lexicon. Each syllable is a
;; list of phonemes followed by its stress (1) or lack of it (0).

(lex.add.entry '("croissant" nil (((k r ax) 0) ((s aa n t) 1))))
(lex.add.entry '("curry" nil (((k er) 1) ((iy) 0))))
(lex.add.entry '("goodbye" nil (((g uh d) 0) ((b ay) 1))))
(lex.add.entry '("hospital" nil (((hh aa) 1) ((s p ih) 0) ((t ax l) 0))))
(lex.add.entry '("potato" nil (((p ax) 0) ((t ey) 1) ((t ow) 0))))
(lex.add.entry '("recess" nil (((r iy) 1) ((s eh s) 0))))
(lex.add.entry '("sunscreen" nil (((s ah n) 1) ((s k r iy n) 0))))
(lex.add.entry '("tomato" nil (((t ax) 0) ((m ey) 1) ((t ow) 0))))
