mod areas;
mod imports;
pub mod support;
mod walks;
