// Metro compiles the style sheet, and Jest has no use for it.
