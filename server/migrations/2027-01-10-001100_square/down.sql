DROP TABLE square_connections, square_authorizations;
