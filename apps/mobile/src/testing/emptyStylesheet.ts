// Replaces global.css, which only Metro can compile.
export {};
