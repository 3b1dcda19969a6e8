//! The streets inside a boundary. They are not stored, so they always follow the latest import.

use std::collections::HashSet;
use std::sync::Arc;

use sea_orm::prelude::*;

use crate::area_cache::AreaKey;
use crate::concurrency::run_blocking;
use crate::domain::groups::area::{Area, round_length_m};
use crate::domain::groups::boundary::Boundary;
use crate::domain::groups::{GroupError, MAX_STREET_LENGTH_M};
use crate::entities::streets::{street_import, street_section};
use crate::error::{ApiError, ApiResult};
use crate::schemas::groups::{AreaPreview, AreaPreviewRequest, AreaStatus};
use crate::services::rate_limits::AREA_PREVIEW_BY_USER;
use crate::services::streets::queries::{find_sections_in_polygon, load_list_names};
use crate::state::AppState;

/// Bounds every query. The maximum length of city streets has about 10,000 sections.
const MAX_SECTION_COUNT: usize = 25_000;

pub async fn load_area(
    state: &AppState,
    database: &impl ConnectionTrait,
    boundary_polyline: &str,
) -> ApiResult<Arc<Area>> {
    let key = AreaKey {
        boundary_polyline: boundary_polyline.to_owned(),
        import_count: street_import::Entity::find().count(database).await?,
    };
    let query_area = async {
        let sections = find_sections(database, Boundary::parse(boundary_polyline)?).await?;
        build_area(database, sections).await.map(Arc::new)
    };
    state.area_cache.get_or_insert_async(&key, query_area).await
}

pub async fn preview_area(
    state: &AppState,
    user_id: Uuid,
    request: AreaPreviewRequest,
) -> ApiResult<AreaPreview> {
    AREA_PREVIEW_BY_USER.count_request(state, user_id).await?;
    let database = &state.database;
    let status = match find_valid_sections(database, &request.boundary_polyline).await {
        Ok(sections) => return describe_area(database, sections, request.include_geometry).await,
        Err(ApiError::Group(GroupError::AreaTooLarge)) => AreaStatus::TooLarge,
        Err(ApiError::Group(GroupError::AreaEmpty)) => {
            match street_import::Entity::find().count(database).await? {
                0 => AreaStatus::NotImported,
                _ => AreaStatus::Empty,
            }
        }
        Err(error) => return Err(error),
    };
    Ok(AreaPreview {
        status,
        street_count: 0,
        length_m: 0,
        geometry: None,
    })
}

/// Returns the sections inside the boundary, and fails unless a group may have that area.
pub async fn find_valid_sections(
    database: &impl ConnectionTrait,
    boundary_polyline: &str,
) -> ApiResult<Vec<street_section::Model>> {
    let boundary = Boundary::parse(boundary_polyline)?;
    if boundary.exceeds_max_extent() {
        return Err(GroupError::AreaTooLarge.into());
    }
    let sections = find_sections(database, boundary).await?;
    if sections.is_empty() {
        return Err(GroupError::AreaEmpty.into());
    }
    if sections.len() == MAX_SECTION_COUNT || sum_lengths_m(&sections) > MAX_STREET_LENGTH_M {
        return Err(GroupError::AreaTooLarge.into());
    }
    Ok(sections)
}

async fn find_sections(
    database: &impl ConnectionTrait,
    boundary: Boundary,
) -> ApiResult<Vec<street_section::Model>> {
    find_sections_in_polygon(database, boundary.polygon, MAX_SECTION_COUNT as i64).await
}

async fn build_area(
    database: &impl ConnectionTrait,
    sections: Vec<street_section::Model>,
) -> ApiResult<Area> {
    let names = load_list_names(database, Vec::from_iter(collect_street_ids(&sections))).await?;
    Ok(run_blocking(|| Area::new(sections, names)).await??)
}

async fn describe_area(
    database: &impl ConnectionTrait,
    sections: Vec<street_section::Model>,
    include_geometry: bool,
) -> ApiResult<AreaPreview> {
    Ok(AreaPreview {
        status: AreaStatus::Valid,
        street_count: collect_street_ids(&sections).len() as i32,
        length_m: sum_lengths_m(&sections),
        geometry: if include_geometry {
            Some(build_area(database, sections).await?.geometry)
        } else {
            None
        },
    })
}

fn collect_street_ids(sections: &[street_section::Model]) -> HashSet<i32> {
    sections.iter().map(|section| section.street_id).collect()
}

fn sum_lengths_m(sections: &[street_section::Model]) -> i32 {
    sections.iter().map(round_length_m).sum()
}
