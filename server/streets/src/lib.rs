//! Builds named streets from OpenStreetMap extracts, and matches tracks to them.
//!
//! An import calls [`read_extract`], [`build_network`] and [`inherit_ids`]. A track is matched by
//! loading the sections in [`Track::find_cells`] and calling [`match_sections`].
//! In a `Coord`, `x` is the longitude and `y` the latitude.

pub mod cells;
mod extract;
pub mod geometry;
mod graph;
mod grouping;
mod identity;
mod landmarks;
mod matching;
mod naming;
mod network;
mod tags;

pub use extract::{Extract, ExtractError, Place, read_extract};
pub use identity::{PreviousNetwork, PreviousSection, inherit_ids};
pub use matching::{Track, match_sections};
pub use naming::{StreetName, choose_list_names};
pub use network::{Network, Section, Street, build_network};
pub use tags::PlaceKind;
