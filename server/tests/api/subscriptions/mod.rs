mod billing;
mod lifecycle;
mod trial;
