//! Queries of the imported streets. Their cost depends on the area read, not on the import's size.

use std::collections::HashMap;

use geo::{LineString, Polygon};
use sea_orm::prelude::*;
use sea_orm::{QueryResult, QuerySelect, QueryTrait, raw_sql};
use turas_streets::cells::find_cell_ranges;
use turas_streets::{Section, StreetName, Track, choose_list_names, match_sections};

use crate::concurrency::run_blocking;
use crate::domain::geometry::decode_polyline;
use crate::entities::streets::street_section::Column;
use crate::entities::streets::{street, street_section};
use crate::error::ApiResult;

/// PostgreSQL treats a cross product below 1e-6 as zero. In degrees, a point tens of meters outside
/// a short edge would count as on it.
const UNITS_PER_DEGREE: f64 = 1e6;

/// Returns the sections that `lines` complete, in the order walked.
pub async fn match_lines(
    database: &impl ConnectionTrait,
    lines: Vec<LineString>,
) -> ApiResult<Vec<Section>> {
    let (cells, track) = run_blocking(move || {
        let track = Track::new(&lines);
        (track.find_cells(), track)
    })
    .await?;
    let query = street_section::Entity::find()
        .select_only()
        .columns([
            Column::Id,
            Column::StreetId,
            Column::Polyline,
            Column::IsCarriageway,
        ])
        .filter(Column::Cell.eq_any(cells))
        .filter(Column::RetiredByImportId.is_null());
    let rows = database.query_all(query.as_query()).await?;
    Ok(run_blocking(move || match_rows(&track, &rows)).await??)
}

fn match_rows(track: &Track, rows: &[QueryResult]) -> anyhow::Result<Vec<Section>> {
    let mut sections = Vec::new();
    for row in rows {
        let (id, street_id, polyline, is_carriageway): (_, _, String, _) =
            row.try_get_many_by_index()?;
        sections.push(Section {
            id,
            predecessor_id: None,
            street_id,
            line: decode_polyline(&polyline)?,
            is_carriageway,
        });
    }
    Ok(match_sections(track, &sections)
        .into_iter()
        .cloned()
        .collect())
}

/// Returns at most `limit` of the current sections whose midpoints lie in `polygon`.
pub async fn find_sections_in_polygon(
    database: &impl ConnectionTrait,
    polygon: Polygon,
    limit: i64,
) -> ApiResult<Vec<street_section::Model>> {
    let corners = polygon.exterior().coords();
    let corners: Vec<_> = corners
        .map(|&corner| corner * UNITS_PER_DEGREE)
        .map(|corner| format!("{},{}", corner.x, corner.y))
        .collect();
    let polygon_text = corners.join(",");
    let ranges = run_blocking(move || find_cell_ranges(&polygon)).await?;
    let (first_cells, last_cells): (Vec<_>, Vec<_>) =
        ranges.into_iter().map(|range| range.into_inner()).unzip();
    // The inner LIMIT makes the planner probe the index once for each range.
    let statement = raw_sql!(
        Postgres,
        "SELECT sections.*
         FROM unnest({first_cells}::int8[], {last_cells}::int8[]) AS ranges (first_cell, last_cell),
             LATERAL (
                 SELECT * FROM street_sections
                 WHERE cell BETWEEN first_cell AND last_cell AND retired_by_import_id IS NULL
                     AND point(midpoint_lng * {UNITS_PER_DEGREE}, midpoint_lat * {UNITS_PER_DEGREE})
                         <@ (SELECT {polygon_text}::polygon)
                 LIMIT {limit}
             ) AS sections
         LIMIT {limit}"
    );
    Ok(street_section::Entity::find()
        .from_raw_sql(statement)
        .all(database)
        .await?)
}

/// Returns the name of each of `street_ids`, such that no two are the same.
pub async fn load_list_names(
    database: &impl ConnectionTrait,
    street_ids: Vec<i32>,
) -> Result<HashMap<i32, String>, DbErr> {
    let streets = street::Entity::find()
        .filter(street::Column::Id.eq_any(street_ids))
        .all(database)
        .await?;
    let (ids, names): (Vec<_>, Vec<_>) = streets
        .into_iter()
        .map(|street| {
            (
                street.id,
                StreetName {
                    short: street.name,
                    unique: street.unique_name,
                },
            )
        })
        .unzip();
    Ok(ids.into_iter().zip(choose_list_names(names)).collect())
}
