mod cells;
mod extract;
mod identity;
mod matching;
mod naming;
mod roads;
mod sections;
mod support;
