//! The routes and covered area within a viewport.

use anyhow::Context;
use chrono::NaiveDate;
use geo::{Coord, LineString};
use h3o::CellIndex;
use sea_orm::{
    ConnectionTrait, DatabaseConnection, DbBackend, FromQueryResult, Statement, raw_sql,
};
use uuid::Uuid;

use crate::domain::community::coverage::{
    CellCounts, calculate_area_m2, find_cell_ranges, is_centered_in, merge_cells_for_drawing,
};
use crate::domain::community::plane::encode_points;
use crate::domain::community::viewport::BoundingBox;
use crate::error::ApiResult;
use crate::schemas::community::{CommunityRoute, CommunityRoutes, CoverageCell, clamp_to_i32};

const MAX_ROUTE_COUNT: usize = 300;
/// Leaves room for the coverage cells in a response of 150,000 bytes.
const MAX_ROUTE_BYTES: usize = 128_000;
/// Detailed polylines are sent for few routes, or for a viewport that shows single streets.
const MAX_DETAILED_ROUTE_COUNT: i64 = 40;
const MAX_DETAILED_HEIGHT_M: f64 = 3_000.0;
/// Above this count, scanning all routes by date finds the newest sooner than sorting the matches.
const DENSE_ROUTE_COUNT: i64 = 3_000;

const SPARSE_ROUTE_SOURCE: &str =
    "SELECT * FROM find_route_shapes(box(point($1, $2), point($3, $4)))";
const DENSE_ROUTE_SOURCE: &str = "
    SELECT * FROM route_shapes
    WHERE north >= $2 AND south <= $4
        AND (east >= $1 AND west <= $3 OR east >= $1 + 360 OR west <= $3 - 360)";

pub struct MapRequest {
    pub viewer_id: Uuid,
    pub viewport: BoundingBox,
    pub window_start: NaiveDate,
}

pub async fn get_community_routes(
    database: &DatabaseConnection,
    request: &MapRequest,
) -> ApiResult<CommunityRoutes> {
    let ((route_count, routes), cell_counts) = tokio::try_join!(
        load_routes(database, request),
        load_cell_counts(database, request)
    )?;
    let routes = truncate_to_byte_limit(routes);
    let has_omitted_routes = route_count > routes.len() as i64;
    Ok(CommunityRoutes {
        routes,
        route_count: clamp_to_i32(route_count),
        covered_area_m2: calculate_area_m2(&cell_counts).round(),
        coverage_cells: if has_omitted_routes {
            create_coverage_cells(cell_counts)
        } else {
            Vec::new()
        },
    })
}

async fn count_routes(database: &DatabaseConnection, request: &MapRequest) -> ApiResult<i64> {
    let BoundingBox {
        west,
        south,
        east,
        north,
    } = request.viewport;
    let statement = raw_sql!(
        Postgres,
        "SELECT count(*)
         FROM find_route_shapes(box(point({west}, {south}), point({east}, {north})))
         WHERE walked_on >= {request.window_start}"
    );
    let row = database
        .query_one_raw(statement)
        .await?
        .context("count(*) returned no row")?;
    Ok(row.try_get_by("count")?)
}

/// Returns the number of routes, and the newest 300 that the viewer has not hidden or blocked.
/// Routes of one date are ordered by their random id, which reveals no time of day.
async fn load_routes(
    database: &DatabaseConnection,
    request: &MapRequest,
) -> ApiResult<(i64, Vec<CommunityRoute>)> {
    let route_count = count_routes(database, request).await?;
    let is_detailed = route_count <= MAX_DETAILED_ROUTE_COUNT
        || request.viewport.get_height_m() <= MAX_DETAILED_HEIGHT_M;
    let polyline_column = if is_detailed {
        "polylines"
    } else {
        "overview_polylines"
    };
    let source = if route_count > DENSE_ROUTE_COUNT {
        DENSE_ROUTE_SOURCE
    } else {
        SPARSE_ROUTE_SOURCE
    };
    let sql = format!(
        "WITH newest AS (
             SELECT route_id, walked_on FROM ({source}) AS matches
             WHERE walked_on >= $5
                 AND route_id NOT IN (SELECT route_id FROM hidden_routes WHERE user_id = $6)
                 AND user_id NOT IN (SELECT blocked_user_id FROM active_blocks WHERE user_id = $6)
             ORDER BY walked_on DESC, route_id DESC
             LIMIT {MAX_ROUTE_COUNT}
         )
         SELECT route_id, display_name, walker_handle, user_id = $6 AS is_current_user,
             {polyline_column} AS polylines
         FROM newest JOIN route_shapes USING (route_id) LEFT JOIN named_walkers USING (user_id)
         ORDER BY newest.walked_on DESC, route_id DESC"
    );
    let BoundingBox {
        west,
        south,
        east,
        north,
    } = request.viewport;
    let values = [
        west.into(),
        south.into(),
        east.into(),
        north.into(),
        request.window_start.into(),
        request.viewer_id.into(),
    ];
    let statement = Statement::from_sql_and_values(DbBackend::Postgres, sql, values);
    let routes = CommunityRoute::find_by_statement(statement)
        .all(database)
        .await?;
    let is_complete = routes.len() < MAX_ROUTE_COUNT;
    Ok((
        if is_complete {
            routes.len() as i64
        } else {
            route_count
        },
        routes,
    ))
}

fn truncate_to_byte_limit(routes: Vec<CommunityRoute>) -> Vec<CommunityRoute> {
    let mut json = Vec::with_capacity(MAX_ROUTE_BYTES);
    routes
        .into_iter()
        .take_while(|route| {
            serde_json::to_writer(&mut json, route).is_ok() && json.len() <= MAX_ROUTE_BYTES
        })
        .collect()
}

async fn load_cell_counts(
    database: &DatabaseConnection,
    request: &MapRequest,
) -> ApiResult<CellCounts> {
    let (first_cells, last_cells): (Vec<i64>, Vec<i64>) = find_cell_ranges(&request.viewport)
        .iter()
        .map(|range| (range.start().cast_signed(), range.end().cast_signed()))
        .unzip();
    // Aggregating each range separately prevents a plan that joins the ranges to a full scan.
    let statement = raw_sql!(
        Postgres,
        "SELECT cells, counts
         FROM unnest({first_cells}, {last_cells}) AS ranges (first_cell, last_cell), LATERAL (
             SELECT array_agg(cell) AS cells, array_agg(CASE
                 WHEN last_walked_dates[1] >= {request.window_start} THEN cell_count
                 ELSE (
                     SELECT sum(daily.count)::integer
                     FROM unnest(last_walked_dates, daily_cell_counts) AS daily (date, count)
                     WHERE daily.date >= {request.window_start}
                 )
             END) AS counts
             FROM coverage_rollups
             WHERE cell BETWEEN first_cell AND last_cell
                 AND {request.window_start} <= ANY (last_walked_dates)
             HAVING count(*) > 0
         ) AS range_counts"
    );
    let mut cell_counts = CellCounts::new();
    for row in database.query_all_raw(statement).await? {
        let (cells, counts): (Vec<i64>, Vec<i32>) = row.try_get_many_by_index()?;
        for (cell, count) in cells.into_iter().zip(counts) {
            let cell =
                CellIndex::try_from(cell.cast_unsigned()).context("stored H3 index is invalid")?;
            if is_centered_in(cell, &request.viewport) {
                cell_counts.insert(cell, count.cast_unsigned());
            }
        }
    }
    Ok(cell_counts)
}

fn create_coverage_cells(cell_counts: CellCounts) -> Vec<CoverageCell> {
    let cell_counts = merge_cells_for_drawing(cell_counts);
    let max_count = cell_counts.values().copied().max().unwrap_or(1);
    cell_counts
        .into_iter()
        .map(|(cell, count)| {
            let mut ring: LineString = cell
                .boundary()
                .iter()
                .map(|vertex| Coord {
                    x: vertex.lng(),
                    y: vertex.lat(),
                })
                .collect();
            ring.close();
            CoverageCell {
                outline: encode_points(ring),
                intensity: (count as f32 / max_count as f32).sqrt(),
            }
        })
        .collect()
}
