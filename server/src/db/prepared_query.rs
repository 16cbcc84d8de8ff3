//! Raw SQL for hot paths. Diesel prepares `sql_query`, UPDATE and upsert statements again on every
//! call, which costs a round trip and a query plan; this statement is prepared once per connection.

use std::marker::PhantomData;

use diesel::{
    QueryResult,
    expression::{AsExpression, TypedExpressionType},
    pg::Pg,
    query_builder::{AstPass, Query, QueryFragment, QueryId},
    query_dsl::RunQueryDslSupport,
    result::Error::QueryBuilderError,
    sql_types::{SqlType, Untyped},
};

type Parameter<'a> = (&'static str, Box<dyn QueryFragment<Pg> + Send + 'a>);

pub struct PreparedQuery<'a, Row = Untyped> {
    sql: &'static str,
    parameters: Vec<Parameter<'a>>,
    row_type: PhantomData<Row>,
}

/// `sql` names its parameters, as in `WHERE id = $thread_id`.
pub fn prepare_query<'a>(sql: &'static str) -> PreparedQuery<'a> {
    PreparedQuery {
        sql,
        parameters: Vec::new(),
        row_type: PhantomData,
    }
}

impl<'a> PreparedQuery<'a> {
    pub fn bind<Type: SqlType + TypedExpressionType>(
        mut self,
        name: &'static str,
        value: impl AsExpression<Type, Expression: QueryFragment<Pg> + Send + 'a>,
    ) -> Self {
        self.parameters
            .push((name, Box::new(value.as_expression())));
        self
    }

    /// Declares the SQL types of the result's columns.
    pub fn with_row_type<Row>(self) -> PreparedQuery<'a, Row> {
        PreparedQuery {
            sql: self.sql,
            parameters: self.parameters,
            row_type: PhantomData,
        }
    }
}

impl<Row> QueryFragment<Pg> for PreparedQuery<'_, Row> {
    fn walk_ast<'b>(&'b self, mut pass: AstPass<'_, 'b, Pg>) -> QueryResult<()> {
        let mut segments = self.sql.split('$');
        pass.push_sql(segments.next().unwrap_or_default());
        for segment in segments {
            let name_length = segment
                .find(|character: char| !character.is_ascii_alphanumeric() && character != '_')
                .unwrap_or(segment.len());
            let (name, following_sql) = segment.split_at(name_length);
            let (_, value) = self
                .parameters
                .iter()
                .find(|(bound_name, _)| *bound_name == name)
                .ok_or_else(|| QueryBuilderError(format!("${name} is not bound").into()))?;
            value.walk_ast(pass.reborrow())?;
            pass.push_sql(following_sql);
        }
        Ok(())
    }
}

/// Without a static ID, Diesel caches the statement by its SQL text.
impl<Row> QueryId for PreparedQuery<'_, Row> {
    type QueryId = ();
    const HAS_STATIC_QUERY_ID: bool = false;
}

impl<Row> Query for PreparedQuery<'_, Row> {
    type SqlType = Row;
}

impl<Row> RunQueryDslSupport for PreparedQuery<'_, Row> {}
