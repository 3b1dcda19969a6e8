//! Keeps recently used areas in memory. An area is a function of its key, so none becomes stale.

use std::sync::Arc;

use quick_cache::Weighter;
use quick_cache::sync::Cache;

use crate::domain::groups::area::Area;

/// About 30 areas of the largest size, or 100 towns.
const MAX_SECTION_COUNT: u64 = 300_000;
/// Below 64, the cache has one shard, in which even the largest area fits.
const ESTIMATED_AREA_COUNT: usize = 32;

#[derive(Clone, PartialEq, Eq, Hash)]
pub struct AreaKey {
    pub boundary_polyline: String,
    pub import_count: u64,
}

pub type AreaCache = Cache<AreaKey, Arc<Area>, SectionWeighter>;

#[derive(Clone)]
pub struct SectionWeighter;

impl Weighter<AreaKey, Arc<Area>> for SectionWeighter {
    fn weight(&self, _key: &AreaKey, area: &Arc<Area>) -> u64 {
        // An entry of weight 0 would never be evicted.
        area.list_sections().count().max(1) as u64
    }
}

pub fn create_area_cache() -> AreaCache {
    Cache::with_weighter(ESTIMATED_AREA_COUNT, MAX_SECTION_COUNT, SectionWeighter)
}
