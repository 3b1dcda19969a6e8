//! A piece of road between junctions, at most 100 m long. Its id survives later imports.

use sea_orm::entity::prelude::*;

#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "street_sections")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: i32,
    pub street_id: i32,
    /// The grid cell of the midpoint.
    pub cell: i64,
    pub midpoint_lat: f64,
    pub midpoint_lng: f64,
    pub length_m: f64,
    pub created_by_import_id: i32,
    /// Set while the latest import lacks the section.
    pub retired_by_import_id: Option<i32>,
    /// The section that this one was split from when it was created.
    pub predecessor_id: Option<i32>,
    pub is_carriageway: bool,
    pub polyline: String,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
