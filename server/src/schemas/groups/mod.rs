mod group;
mod members;
mod streets;
mod walks;

pub use self::group::*;
pub use self::members::*;
pub use self::streets::*;
pub use self::walks::*;
