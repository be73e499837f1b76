@import "tailwindcss/base";
@import "tailwindcss/components";
@import "tailwindcss/utilities";
